import Label from "./Label";

/** The heading of a part of a screen. */
export default function Heading({ ...rest }) {
    return <Label kind="section" tone="onSurfaceVariant" role="heading" aria-level={2} {...rest} />;
}
