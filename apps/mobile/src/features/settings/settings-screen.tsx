import { Page } from '../../ui/page';
import { AboutSection } from './about-section';
import { DisplaySection } from './display-section';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <DisplaySection />
      <AboutSection />
    </Page>
  );
}
