import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createHighlighter,
  type ClientMatch,
  type ClientSearch,
  type Searchable,
  SECTIONS,
  type Section,
} from '@tsuyanote/shared';
import {
  memo,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '../../components/AddButton';
import { usePullToSync } from '../sync/usePullToSync';
import { ClientRow } from './ClientRow';
import { IndexRail } from './IndexRail';
import { ListHeading } from './ListHeading';
import {
  isHeading,
  groupByKind,
  groupBySection,
  type ListItem,
} from './listItems';

// FlashList computes a layout for every item, so results are passed a page at a time.
const RESULTS_PER_PAGE = 40;

// Every keystroke re-renders all mounted rows, so results keep few off screen.
const RESULTS_DRAW_DISTANCE = 60;

// FlashList would otherwise keep its offset when the results change.
const NO_ANCHORING = { disabled: true };

type Props = {
  search: ClientSearch<Searchable>;
  query: string;
  matches: readonly ClientMatch<Searchable>[];
  onPick: (clientId: string) => void;
};

export const ClientList = memo(function ClientList({
  search,
  query,
  matches,
  onPick,
}: Props): ReactNode {
  const list = useRef<FlashListRef<ListItem>>(null);
  const refreshControl = usePullToSync();
  const [paging, setPaging] = useState({ query, pageCount: 1 });
  const pageCount = paging.query === query ? paging.pageCount : 1;

  const sections = useMemo(
    () => (query ? [] : search.getSections()),
    [search, query],
  );
  const headingIndexes = useMemo(
    () => sections.map(({ start }, sectionIndex) => start + sectionIndex),
    [sections],
  );
  const items = useMemo(
    () =>
      query
        ? groupByKind(matches.slice(0, pageCount * RESULTS_PER_PAGE))
        : groupBySection(matches, sections),
    [query, matches, pageCount, sections],
  );
  const highlight = useMemo(() => createHighlighter(query), [query]);

  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [query],
  );

  const scrollToSection = (target: Section): void => {
    const sectionIndex = sections.findIndex(
      ({ section }) => SECTIONS.indexOf(section) >= SECTIONS.indexOf(target),
    );
    void list.current?.scrollToIndex({
      index: headingIndexes.at(sectionIndex) ?? 0,
      animated: false,
    });
  };

  const loadNextPage = (): void => {
    if (query && matches.length > pageCount * RESULTS_PER_PAGE)
      setPaging({ query, pageCount: pageCount + 1 });
  };

  const renderItem = ({ item }: { item: ListItem }): ReactElement =>
    isHeading(item) ? (
      <ListHeading {...item} />
    ) : (
      <ClientRow
        client={item.client}
        highlight={highlight}
        showsPhone={query !== ''}
        onPick={onPick}
      />
    );

  return (
    <View style={styles.container}>
      <FlashList
        ref={list}
        data={items}
        drawDistance={query ? RESULTS_DRAW_DISTANCE : undefined}
        renderItem={renderItem}
        getItemType={(item) => (isHeading(item) ? 'heading' : 'client')}
        stickyHeaderIndices={headingIndexes}
        maintainVisibleContentPosition={NO_ANCHORING}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      />
      {!query && <IndexRail onJump={scrollToSection} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
