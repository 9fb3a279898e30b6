import Button from "@/components/base/Button";
import Screen from "@/components/base/Screen";

export default function Teams() {
    return <Screen isTab title="Teams" footer={<Button kind="go" label="Teams" />} />;
}
