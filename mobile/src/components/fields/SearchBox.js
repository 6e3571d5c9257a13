import { StyleSheet } from "react-native";
import { t } from "../../locales/i18n";
import { sizes } from "../../styles/tokens";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import TextBox from "./TextBox";

export default function SearchBox({ label, value, onChangeText, autoFocus }) {
  return (
    <TextBox
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== "" && (
          <Touchable
            aria-label={t("search.clear")}
            onPress={() => onChangeText("")}
            style={styles.clear}
          >
            <Icon name="close-circle" size={20} color="textSecondary" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -12,
  },
});
