import { getDiscussionTextPath, type Discussion } from '@tornado/model/outlook';
import { StyleSheet, View } from 'react-native';

import { FactList } from '../../ui/fact-list';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import { WarningText } from '../warnings/warning-text';
import { extractDiscussionBody, formatSubject } from './discussion-text';

interface DiscussionSheetProps {
  /** The sheet is closed while this is undefined. */
  discussion: Discussion | undefined;
  onClose: () => void;
}

export function DiscussionSheet({ discussion, onClose }: DiscussionSheetProps) {
  const { formatTimeWithZone } = useFormat();
  const watchPercent = discussion?.watchProbabilityPercent ?? null;
  return (
    <Sheet
      title={`Mesoscale Discussion ${discussion?.number ?? ''}`}
      subtitle={discussion && formatSubject(discussion)}
      isOpen={discussion !== undefined}
      onClose={onClose}
    >
      {discussion && (
        <View style={styles.sections}>
          <FactList
            facts={{
              Issued: formatTimeWithZone(discussion.issueTimeMs),
              Until: formatTimeWithZone(discussion.expiryTimeMs),
              'Chance of a watch': watchPercent === null ? null : `${watchPercent}%`,
            }}
          />
          <WarningText
            textPath={getDiscussionTextPath(discussion)}
            extractBody={extractDiscussionBody}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg, paddingTop: SPACING.sm } });
