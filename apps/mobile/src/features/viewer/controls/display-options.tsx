import { View } from 'react-native';

import { Banner } from '../../../ui/banner';
import { Section } from '../../../ui/section';
import { ToggleRow } from '../../../ui/toggle-row';
import { ColorSetControl } from '../../colors/color-set-control';
import { ColorsRow } from '../../colors/colors-row';
import { useViewerState } from '../viewer-context';

export function DisplayOptions() {
  const isSmoothed = useViewerState((state) => state.view.isSmoothed);
  const isDealiased = useViewerState((state) => state.view.isDealiased);
  const hasOwnColors = useViewerState((state) => state.view.colors !== null);
  const updateView = useViewerState((state) => state.updateView);
  return (
    <>
      <View>
        <ToggleRow
          title="Smooth reflectivity"
          subtitle="Turn off to see the radar’s raw gates"
          isOn={isSmoothed}
          onChange={(isOn) => updateView({ isSmoothed: isOn })}
        />
        <ToggleRow
          title="Dealias velocity"
          subtitle="Turn off to see raw velocity, in which the fastest winds look reversed"
          isOn={isDealiased}
          onChange={(isOn) => updateView({ isDealiased: isOn })}
        />
      </View>
      <Section title="Colors">
        {hasOwnColors ? (
          <Banner
            message="Shown in the colors it was saved with."
            action={{ label: 'Use mine', onPress: () => updateView({ colors: null }) }}
          />
        ) : (
          <>
            <ColorSetControl />
            <ColorsRow />
          </>
        )}
      </Section>
    </>
  );
}
