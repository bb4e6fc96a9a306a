import { useNavigation } from '@react-navigation/native';
import type { Warning } from '@tornado/model/warning';
import { getPolygonCenter } from '@tornado/science/polygons';
import Radar from 'lucide-react-native/icons/radar';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { FactList } from '../../ui/fact-list';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import { Advice, formatPdsStatus } from '../warnings/alert-details';
import { AlertHeader } from '../warnings/alert-header';
import { getTextPath } from '../warnings/use-live-warning-source';
import { WarningText } from '../warnings/warning-text';
import { getWatchName } from './watch-overlay';

interface WatchSheetProps {
  /** The sheet is closed while this is undefined. */
  watch: Warning | undefined;
  onOpenList: () => void;
  onClose: () => void;
}

/** The parts of the Alert sheet that need no radar viewer. */
export function WatchSheet({ watch, onOpenList, onClose }: WatchSheetProps) {
  const navigation = useNavigation();
  const { formatTimeWithZone } = useFormat();

  function showOnRadar({ id, polygons }: Warning) {
    onClose();
    const warningLink = { warningId: id, ...getPolygonCenter(polygons) };
    navigation.navigate('Tabs', { screen: 'Radar', params: { warningLink } });
  }

  return (
    <Sheet
      title={watch ? getWatchName(watch) : ''}
      header={watch && <AlertHeader warning={watch} onOpenList={onOpenList} onClose={onClose} />}
      isOpen={watch !== undefined}
      onClose={onClose}
    >
      {watch && (
        <View style={styles.sections}>
          <Advice warning={watch} noun="watch" />
          <FactList
            facts={{
              Issued: formatTimeWithZone(watch.issueTimeMs),
              Until: formatTimeWithZone(watch.expiryTimeMs),
              'PDS tag': formatPdsStatus(watch.isPds),
            }}
          />
          <Button
            label="Show on radar"
            icon={Radar}
            variant="neutral"
            onPress={() => showOnRadar(watch)}
          />
          <WarningText textPath={getTextPath(watch)} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg, paddingTop: SPACING.lg } });
