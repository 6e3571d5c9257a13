import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import IconCaption from "../../components/common/IconCaption";
import Surface from "../../components/common/Surface";
import { useOpenUrl } from "../../context/useOpenUrl";
import { getContactUrls } from "../../domain/contactUrls";
import { t } from "../../locales/i18n";

const ACTION_ICONS = { call: "call-outline", text: "chatbubble-outline", email: "mail-outline" };

export default function ContactCard({ contractor, onEdit }) {
  const openUrl = useOpenUrl();
  const { phone, email, notes } = contractor;
  const actions = Object.entries(getContactUrls(contractor)).filter(([, url]) => url !== null);

  return (
    <Surface>
      {Boolean(phone) && <IconCaption icon="call-outline" text={phone} />}
      {Boolean(email) && <IconCaption icon="mail-outline" text={email} />}
      {Boolean(notes) && <AppText selectable>{notes}</AppText>}
      {actions.length === 0 && (
        <AppText color="textSecondary">{t("contractorDetail.noContact")}</AppText>
      )}
      <View style={styles.actions}>
        {actions.map(([action, url]) => (
          <Button
            key={action}
            label={t(`contractorDetail.${action}`)}
            icon={ACTION_ICONS[action]}
            variant="secondary"
            isCompact
            onPress={() => openUrl(url)}
            style={styles.action}
          />
        ))}
        {actions.length === 0 && (
          <Button
            label={t("contractorDetail.addContact")}
            icon="add"
            variant="secondary"
            isCompact
            onPress={onEdit}
            style={styles.action}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
