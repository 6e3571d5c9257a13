import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "../../styles/tokens";
import BottomBar from "./BottomBar";
import PullToRefresh from "./PullToRefresh";
import Screen from "./Screen";
import { useBottomInset } from "./useBottomInset";

/** A screen whose `children` scroll between `titleBar` and an optional `footer`. */
export default function ScrollScreen({ titleBar, footer, floatingButton, onRefresh, children }) {
  const bottomInset = useBottomInset();
  const paddingBottom =
    (floatingButton ? sizes.floatingButtonClearance : spacing.gutter) + (footer ? 0 : bottomInset);

  return (
    <Screen>
      {titleBar}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
      {floatingButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
