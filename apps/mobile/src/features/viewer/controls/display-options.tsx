import { Section } from '../../../ui/section';
import { SegmentedControl } from '../../../ui/segmented-control';
import { ToggleRow } from '../../../ui/toggle-row';
import { useViewerState } from '../viewer-context';

const COLOR_SET_OPTIONS = [
  { value: 'default', label: 'Default' },
  { value: 'classic', label: 'Classic' },
] as const;

export function DisplayOptions() {
  const isSmoothed = useViewerState((state) => state.view.isSmoothed);
  const isDealiased = useViewerState((state) => state.view.isDealiased);
  const colorSet = useViewerState((state) => state.view.colorSet);
  const updateView = useViewerState((state) => state.updateView);
  return (
    <>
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
      <Section title="Colors" footnote="Classic: green is toward the radar, red is away.">
        <SegmentedControl
          label="Colors"
          options={COLOR_SET_OPTIONS}
          value={colorSet}
          onChange={(value) => updateView({ colorSet: value })}
        />
      </Section>
    </>
  );
}
