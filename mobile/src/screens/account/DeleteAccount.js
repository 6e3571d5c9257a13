import { useState } from "react";
import { useShallow } from "zustand/react/shallow";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import DetailRow from "../../components/common/DetailRow";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import RowList from "../../components/common/RowList";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { t } from "../../locales/i18n";
import { describeRequestError } from "./describeRequestError";

const COLLECTIONS = ["units", "records", "attachments", "contractors", "reminders"];

export default function DeleteAccount({ navigation }) {
  const { confirm } = useFeedback();
  const { languageTag } = useFormat();
  const email = useAppStore((state) => state.user?.email);
  const deleteAccount = useAppStore((state) => state.deleteAccount);
  const rowCounts = useAppStore(useShallow((state) => COLLECTIONS.map((name) => state[name].size)));
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("deleteAccount.confirmTitle"),
      message: t("deleteAccount.confirmMessage", { email }),
      confirmLabel: t("deleteAccount.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await deleteAccount();
    } catch (error) {
      setErrorMessage(describeRequestError(error));
      setIsDeleting(false);
    }
  }

  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("deleteAccount.title")} />}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={t("deleteAccount.submit")}
            variant="danger"
            isBusy={isDeleting}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t("deleteAccount.message")}</AppText>
      <RowList>
        {COLLECTIONS.map((name, index) => (
          <DetailRow
            key={name}
            label={t(`deleteAccount.collections.${name}`)}
            value={rowCounts[index].toLocaleString(languageTag)}
          />
        ))}
      </RowList>
      <RowList>
        <ListRow
          icon="share-outline"
          title={t("settings.exportAll")}
          subtitle={t("deleteAccount.exportHint")}
          onPress={() => navigation.navigate("ExportAllData")}
        />
      </RowList>
    </ScrollScreen>
  );
}
