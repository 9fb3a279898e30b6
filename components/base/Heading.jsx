import Label from "./Label";

/** The heading of a part of a screen. */
export default function Heading(props) {
    return (
        <Label kind="section" tone="onSurfaceVariant" role="heading" aria-level={2} {...props} />
    );
}
