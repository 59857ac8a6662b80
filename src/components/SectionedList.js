import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { CardSegment } from './Card';
import { SectionTitle } from './SectionTitle';

const flattenSection = ({ title, items }) => [
  ...(title && items.length > 0 ? [{ type: 'title', key: title, title }] : []),
  ...items.map((item, index) => ({
    type: 'row',
    key: `${title}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  })),
];

/**
 * A recycling list of `sections` (`{ title, items }`), each drawn as a card. Items need an `id`.
 * It returns to its top when `resetKey` changes.
 */
export function SectionedList({ sections, renderRow, resetKey, ...listProps }) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const renderEntry = ({ item: entry }) =>
    entry.type === 'title' ? (
      <SectionTitle>{entry.title}</SectionTitle>
    ) : (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderRow(entry.item)}
      </CardSegment>
    );
  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg } });
