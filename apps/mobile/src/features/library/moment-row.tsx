import { useQuery } from '@tanstack/react-query';
import type { SavedMoment } from '@tornado/model/saved-moment';
import { findSite } from '@tornado/model/sites';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Image, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useScreenFit } from '../../ui/use-screen-fit';
import { useFormat } from '../settings/use-format';
import { describeView } from './moment-text';
import { useMomentStore } from './use-moments';
import { useOpenMoment } from './use-open-moment';

const THUMBNAIL_SIZE = 84;

export function MomentRow({ moment, onEdit }: { moment: SavedMoment; onEdit: () => void }) {
  const { id, title, note, view } = moment;
  const styles = useStyles();
  const { isNarrow } = useScreenFit();
  const openMoment = useOpenMoment(moment);
  const store = useMomentStore();
  const { formatDateTime } = useFormat(findSite(view.siteId)?.timeZone, { isHistoric: true });
  const { data: uri } = useQuery({
    queryKey: ['moment-thumbnail', id],
    queryFn: () => store.getThumbnailUri(id),
    staleTime: Infinity,
  });

  return (
    <View style={[styles.row, isNarrow && styles.stackedRow]}>
      <Touchable
        testID="moment-row"
        style={[styles.content, !isNarrow && styles.sideBySide]}
        onPress={() => void openMoment()}
      >
        <View style={styles.thumbnail}>
          {uri ? <Image aria-hidden source={{ uri }} style={styles.fill} /> : null}
        </View>
        <View style={!isNarrow && styles.fill}>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="muted">
            {describeView(view)}
          </Text>
          <Text variant="detail" color="muted">
            {formatDateTime(view.frameTimeMs)}
          </Text>
          {note ? (
            <Text variant="detail" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton icon={Ellipsis} label={`Edit or delete ${title}`} onPress={onEdit} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  stackedRow: { alignItems: 'flex-start' },
  content: { flex: 1, gap: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.control,
  },
}));
