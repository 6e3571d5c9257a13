import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useFeedback } from "../../context/FeedbackContext";
import { t } from "../../locales/i18n";
import SearchIllustration from "../illustrations/SearchIllustration";
import Button from "./Button";
import EmptyState from "./EmptyState";
import ScrollScreen from "./ScrollScreen";
import TitleBar from "./TitleBar";

/** Replaces a screen whose item was deleted, and closes any dialog about that item. */
export default function MissingItem({ title }) {
  const navigation = useNavigation();
  const { cancelConfirmation } = useFeedback();

  useEffect(() => {
    cancelConfirmation();
  }, [cancelConfirmation]);
  return (
    <ScrollScreen titleBar={<TitleBar leading="back" />}>
      <EmptyState
        illustration={<SearchIllustration />}
        title={title}
        message={t("missing.message")}
      >
        <Button label={t("missing.goBack")} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
