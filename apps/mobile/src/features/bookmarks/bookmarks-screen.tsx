import { toListRow } from '@consumer-safety/core/content/list-row';
import BookmarkGlyph from 'lucide-react-native/icons/bookmark';
import Trash2 from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type Bookmark, bookmarks } from '../../data/bookmarks.ts';
import { useStored } from '../../data/storage/stored.ts';
import { common } from '../../i18n/common.ts';
import { defineStrings, useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { LongList } from '../../platform/long-list';
import { Button, IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';
import { themedStyles, useStyles } from '../../ui/theme.ts';
import { toastFailure } from '../../ui/toast.tsx';
import { headlineOf } from '../content/describe.ts';
import { ItemRow } from '../content/item-row.tsx';
import { removeWithUndo } from './remove-with-undo.ts';

const strings = defineStrings('bookmarks', {
  emptyTitle: ['아직 북마크가 없어요', 'No bookmarks yet'],
  emptyHint: [
    '리콜이나 안전 정보를 저장해 두면 인터넷 없이도 읽을 수 있어요.',
    'Save a recall or a safety note to read it later, even offline.',
  ],
  browse: ['안전 정보 둘러보기', 'Browse safety notes'],
  remove: ['삭제: {{title}}', 'Delete: {{title}}'],
});

function BookmarkRow({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const styles = useStyles(sheet);
  const row = toListRow(bookmark.item);
  const title = headlineOf(row, useLanguage());
  // With a mouse, the end of a swipe also counts as a click on the row.
  const swiping = useRef(false);
  const setSwiping = (value: boolean): void => {
    swiping.current = value;
  };
  const remove = (): Promise<void> => removeWithUndo(bookmark).catch(() => toastFailure(remove));
  return (
    <Swipeable
      rightThreshold={72}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={remove}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon glyph={Trash2} color="ground" />
        </View>
      )}
    >
      <View style={styles.row}>
        <View style={styles.item}>
          <ItemRow row={row} mayOpen={() => !swiping.current} />
        </View>
        <IconButton glyph={Trash2} color="muted" label={strings.t('remove', { title })} onPress={remove} />
      </View>
    </Swipeable>
  );
}

const idOf = ({ item }: Bookmark): string => item.id;
// The key stops a recycled row from keeping another's swipe.
const rowOf = (bookmark: Bookmark): ReactNode => <BookmarkRow key={idOf(bookmark)} bookmark={bookmark} />;

export function BookmarksScreen(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const saved = useStored(bookmarks);
  const empty = (
    <EmptyState glyph={BookmarkGlyph} title={t('emptyTitle')} hint={t('emptyHint')}>
      <Button small kind="tinted" label={t('browse')} onPress={() => navigator.navigate('Safety')} />
    </EmptyState>
  );
  return (
    <Screen tab title={common.t('bookmarks')}>
      {/* Here and not at the root, so that gestures and Reanimated load only with this screen. */}
      <GestureHandlerRootView>
        <LongList rows={saved ?? []} keyOf={idOf} renderRow={rowOf} empty={saved ? empty : <LoadingState />} />
      </GestureHandlerRootView>
    </Screen>
  );
}

const sheet = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 10, backgroundColor: colors.ground },
  item: { flex: 1, marginRight: -16 },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 28,
    backgroundColor: colors.danger,
  },
}));
