import type { LatLon } from '@tornado/model/geo';
import type { SortOrder } from '@tornado/science/catalogue/select-events';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { LocationErrorBanner } from '../sites/location-error-banner';
import { usePositionRequest } from '../sites/use-position-request';

export interface EventSort {
  order: SortOrder;
  /** Where the user was on choosing `nearest`. */
  position?: LatLon;
}

const SORT_LABELS: Record<SortOrder, string> = {
  relevance: 'Most relevant',
  newest: 'Newest first',
  oldest: 'Oldest first',
  strongest: 'Strongest first',
  deadliest: 'Deadliest first',
  nearest: 'Nearest to me',
};

export function SortPicker({
  order,
  onChange,
}: {
  order: SortOrder;
  onChange: (sort: EventSort) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  function selectSort(sort: EventSort) {
    setIsOpen(false);
    onChange(sort);
  }
  const positionRequest = usePositionRequest((position) =>
    selectSort({ order: 'nearest', position }),
  );
  const subtitles: Partial<Record<SortOrder, string>> = {
    deadliest: 'Tolls are recorded for tornadoes and outbreaks only',
    nearest: positionRequest.isPending ? 'Finding your location…' : undefined,
  };

  return (
    <>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[order]}`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="detail" color="muted">
          {SORT_LABELS[order]}
        </Text>
        <Icon icon={ChevronDown} color="muted" size={SIZE.smallIcon} />
      </Touchable>
      <Sheet title="Sort" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {(Object.keys(SORT_LABELS) as SortOrder[]).map((option, index) => (
          <OptionRow
            key={option}
            title={SORT_LABELS[option]}
            subtitle={subtitles[option]}
            isSelected={option === order}
            hasDivider={index > 0}
            onPress={() =>
              option === 'nearest' ? positionRequest.mutate() : selectSort({ order: option })
            }
          />
        ))}
        {positionRequest.isError && <LocationErrorBanner />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
