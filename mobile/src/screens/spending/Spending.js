import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";

export default function Spending() {
  return <ScrollScreen titleBar={<TitleBar title="Spending" />} />;
}
