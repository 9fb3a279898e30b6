// A browser repaints a layer whose opacity reaches 0 or 1, and not one that stops just short.
const ON = { position: "absolute", inset: 0, opacity: 0.999 };
const OFF = { ...ON, opacity: 0.001 };

// A lineup switches 22 of these, and react-native-web's View is slow to render again.
export default function Light({ on, children }) {
    return <div style={on ? ON : OFF}>{children}</div>;
}
