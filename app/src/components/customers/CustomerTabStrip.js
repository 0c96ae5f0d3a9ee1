import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import AppText from '../AppText';
import CountBadge from '../CountBadge';
import Touchable from '../Touchable';

/** `tabs` are `{ name, title, count? }`. The strip scrolls when they do not fit. */
export default function CustomerTabStrip({ tabs, selectedName, onSelect }) {
  const colors = useColors();
  const scrollRef = useRef(null);
  const isInSecondHalf = tabs.findIndex(({ name }) => name === selectedName) >= tabs.length / 2;

  function revealSelectedTab() {
    if (isInSecondHalf) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ x: 0 });
  }
  useEffect(revealSelectedTab, [isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedTab}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ name, title, count }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            label={count ? `${title}, ${count}` : title}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
              {title}
            </AppText>
            <CountBadge count={count} />
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const TAB_PADDING = 5;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -Spacing.lg, marginVertical: -Spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: Spacing.lg - TAB_PADDING },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: TAB_PADDING,
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: TAB_PADDING,
    right: TAB_PADDING,
    height: 3,
    borderRadius: Radius.pill,
  },
});
