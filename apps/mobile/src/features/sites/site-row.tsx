import { STATE_NAMES } from '@tornado/model/states';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { DENSE_MAX_FONT_SCALE } from '../../ui/max-font-scale';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { getToggleStateProps } from '../../ui/toggle-state';
import { SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import type { SiteMatch } from './site-search';

interface SiteRowProps {
  match: SiteMatch;
  isSelected: boolean;
  /** False when distances are not from the user, and would mislead. */
  showsDistance: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

export function SiteRow({ match, isSelected, showsDistance, ...props }: SiteRowProps) {
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const { site, town, distanceM } = match;
  const distance = distanceM === null ? undefined : formatDistance(distanceM);

  if (town) {
    return (
      <ListRow
        {...props}
        title={`${town.name}, ${town.state}`}
        subtitle={`${site.id} ${site.name} · ${distance} away`}
        leading={
          <View style={styles.leading}>
            <Icon icon={MapPin} color="muted" />
          </View>
        }
        trailing={null}
      />
    );
  }

  const notes = [
    STATE_NAMES[site.region] ?? site.region,
    site.type === 'TDWR' && 'Airport radar, short range',
    !site.isOperational && 'Not in service',
  ];
  return (
    <ListRow
      {...props}
      {...getToggleStateProps(isSelected || undefined)}
      title={site.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      value={showsDistance ? distance : undefined}
      leading={
        <View style={[styles.leading, styles.badge, isSelected && styles.selectedBadge]}>
          <Text
            variant="label"
            color={isSelected ? 'page' : 'text'}
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          >
            {site.id}
          </Text>
        </View>
      }
      trailing={null}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  leading: { minWidth: 58, alignItems: 'center' },
  badge: { paddingVertical: SPACING.xs, borderRadius: 8, backgroundColor: colors.control },
  selectedBadge: { backgroundColor: colors.text },
}));
