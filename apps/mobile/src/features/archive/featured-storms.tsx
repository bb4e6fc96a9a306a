import { useNavigation } from '@react-navigation/native';
import { FEATURED_STORMS } from '@tornado/model/catalogue-featured';
import Box from 'lucide-react-native/icons/box';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { MARGIN, SIZE, SPACING } from '../../ui/tokens';
import type { Catalogue } from './catalogue-store';
import { FEATURED_CARD_SIZE, FeaturedCard } from './featured-card';

export const FeaturedStorms = memo(function FeaturedStorms({
  catalogue,
}: {
  catalogue: Catalogue;
}) {
  const navigation = useNavigation();
  return (
    <Section
      title="Featured"
      trailing={
        <View style={styles.note}>
          <Icon icon={Box} color="muted" size={SIZE.smallIcon} />
          <Text variant="detail" color="muted">
            Free in 3D
          </Text>
        </View>
      }
    >
      <FlatList
        horizontal
        data={FEATURED_STORMS.flatMap(({ eventId }) => catalogue.findEvent(eventId) ?? [])}
        renderItem={({ item: event }) => (
          <FeaturedCard
            event={event}
            catalogue={catalogue}
            onPress={() => navigation.navigate('Dossier', { eventId: event.id })}
          />
        )}
        initialNumToRender={3}
        snapToInterval={FEATURED_CARD_SIZE.width + SPACING.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  list: { marginHorizontal: -MARGIN.page },
  cards: { gap: SPACING.md, paddingHorizontal: MARGIN.page },
});
