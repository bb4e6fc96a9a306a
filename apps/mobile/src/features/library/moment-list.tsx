import { useNavigation } from '@react-navigation/native';
import type { SavedMoment } from '@tornado/model/saved-moment';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RecyclingList } from '../../ui/recycling-list';
import { SearchField } from '../../ui/search-field';
import { StateView } from '../../ui/state-view';
import { MomentRow } from './moment-row';
import { searchMoments } from './moment-text';
import { useMoments } from './use-moments';

export function MomentList({ onEdit }: { onEdit: (moment: SavedMoment) => void }) {
  const navigation = useNavigation();
  const { data: moments, isError, refetch } = useMoments();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchMoments(moments ?? [], deferredQuery),
    [moments, deferredQuery],
  );

  if (isError) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <StateView state="error" title="Your library didn’t open" action={action} />;
  }
  if (!moments) return <StateView state="loading" title="Opening your library" />;
  if (moments.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <StateView
          state="empty"
          icon={Bookmark}
          title="No saved moments yet"
          message="Tap Save on any radar view to keep it here. Saved moments open without a connection."
          action={{
            label: 'Go to Radar',
            onPress: () => navigation.navigate('Tabs', { screen: 'Radar' }),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <SearchField
        label="Search your library"
        placeholder="Title, note, radar or date"
        value={query}
        onChangeText={setQuery}
      />
      <RecyclingList
        data={matches}
        keyExtractor={(moment) => moment.id}
        renderItem={({ item }) => <MomentRow moment={item} onEdit={() => onEdit(item)} />}
        // A new moment is inserted at the top, and must not be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <StateView state="empty" title="No moments match" message="Try fewer words." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
