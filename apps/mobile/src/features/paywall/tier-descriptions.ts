import type { Feature, Tier } from '@tornado/model/tiers';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Box from 'lucide-react-native/icons/box';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Scan from 'lucide-react-native/icons/scan';
import Tornado from 'lucide-react-native/icons/tornado';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

export const TIER_DESCRIPTIONS: Record<Tier, { headline: string; summary: string }> = {
  free: {
    headline: 'Live radar is free',
    summary: 'Live radar, alerts, reports, featured storms in 3D',
  },
  plus: { headline: 'Every storm’s story', summary: 'Adds every dossier and satellite lightning' },
  pro: {
    headline: 'See inside any storm',
    summary: 'Adds 3D everywhere, any date and site, live AR and soundings',
  },
  ultra: {
    headline: 'Make radar yours',
    summary: 'Adds your own radar products, AR for archived storms and road flood risk',
  },
};

export const FEATURE_DESCRIPTIONS: Record<Feature, { label: string; icon: LucideIcon }> = {
  liveRadar: { label: 'Live radar', icon: Radar },
  warnings: { label: 'Warnings, alerts', icon: TriangleAlert },
  stormReports: { label: 'Storm reports', icon: MapPin },
  featuredStorms: { label: 'Featured 3D storms', icon: Tornado },
  allDossiers: { label: 'Every dossier', icon: BookOpen },
  lightning: { label: 'Satellite lightning', icon: Zap },
  radar3d: { label: '3D everywhere', icon: Box },
  archivedRadar: { label: 'Any date, any site', icon: CalendarClock },
  liveAr: { label: 'Live AR', icon: Scan },
  soundings: { label: 'Soundings', icon: Wind },
  customProducts: { label: 'Custom products', icon: FlaskConical },
  archivedAr: { label: 'Archived AR', icon: Scan },
  roadFlood: { label: 'Road flood risk', icon: Droplets },
};
