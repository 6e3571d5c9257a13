import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";

export default function Reminders() {
  return <ScrollScreen titleBar={<TitleBar title="Reminders" />} />;
}
