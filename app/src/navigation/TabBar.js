import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { CONTENT_COLUMN, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';

/** Sizes each tab by its title, so that "Scoreboard" fits at 320 points. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={1}
                numberOfLines={1}
                style={styles.title}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: Spacing.xs },
  tab: { flexGrow: 1, minWidth: 52, alignItems: 'center', gap: 2, paddingVertical: 7 },
  title: { fontSize: 11 },
});
