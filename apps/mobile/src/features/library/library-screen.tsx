import { MAX_MOMENT_COUNT, type SavedMoment } from '@tornado/model/saved-moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '../../ui/page';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/tokens';
import { PendingDeletionBanner, ShareList } from '../share/share-list';
import { EditMomentSheet } from './edit-moment-sheet';
import { MomentList } from './moment-list';
import { useMoments } from './use-moments';

const SECTIONS = [
  { value: 'moments', label: 'Saved' },
  { value: 'shares', label: 'Shared' },
] as const;

export function LibraryScreen() {
  const momentCount = useMoments().data?.length ?? 0;
  const [section, setSection] = useState<'moments' | 'shares'>('moments');
  const [editor, setEditor] = useState<{ moment: SavedMoment; isOpen: boolean }>();

  return (
    <Page
      title="Library"
      subtitle={`${momentCount} of ${MAX_MOMENT_COUNT} moments`}
      isScrollable={false}
    >
      <View style={styles.content}>
        <SegmentedControl label="Show" options={SECTIONS} value={section} onChange={setSection} />
        <PendingDeletionBanner />
        {section === 'moments' ? (
          <MomentList onEdit={(moment) => setEditor({ moment, isOpen: true })} />
        ) : (
          <ShareList />
        )}
      </View>
      {editor && (
        <EditMomentSheet
          key={editor.moment.id}
          {...editor}
          onClose={() => setEditor({ ...editor, isOpen: false })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.sm } });
