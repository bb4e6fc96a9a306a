import { Page } from '../../ui/page';
import { AccountSection } from '../account/account-section';
import { PrivacySection } from '../diagnostics/privacy-section';
import { ForgeSection } from '../forge/forge-section';
import { PlanSection } from '../paywall/plan-section';
import { PlacesSection } from '../places/places-section';
import { AboutSection } from './about-section';
import { DisplaySection } from './display-section';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <PlacesSection />
      <PlanSection />
      <DisplaySection />
      <ForgeSection />
      <AccountSection />
      <PrivacySection />
      <AboutSection />
    </Page>
  );
}
