export default {
    title: "Discard what you entered?",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    danger: true,
};
