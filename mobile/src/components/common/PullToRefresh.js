import { useState } from "react";
import { RefreshControl } from "react-native";
import { usePalette } from "../../context/PaletteContext";

/** A scroll view's `refreshControl` that spins until the promise from `onRefresh` resolves. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  // On Android, ScrollView passes itself and its style to this element through `controlProps`.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.brandForeground}
      colors={[palette.brandForeground]}
      progressBackgroundColor={palette.surface}
      {...controlProps}
    />
  );
}
