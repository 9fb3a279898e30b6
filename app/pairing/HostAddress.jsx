import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";

export default function HostAddress({ address, children }) {
    return (
        <Panel>
            <Heading>This phone’s address</Heading>
            <Label kind="lead" maxScale={1.1} selectable testID="host-address">
                {address}
            </Label>
            <Label kind="small" tone="onSurfaceVariant">
                {children}
            </Label>
        </Panel>
    );
}
