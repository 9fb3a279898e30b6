import Button from "@/components/base/Button";
import Screen from "@/components/base/Screen";

export default function Help() {
    return <Screen isTab title="Help" footer={<Button kind="go" label="Help" />} />;
}
