import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";

export default function Units() {
  return <ScrollScreen titleBar={<TitleBar title="Units" />} />;
}
