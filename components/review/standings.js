/** How a difference of each standing is marked. */
export default {
    open: { icon: "alert-octagon", tone: "error", label: "Counts differ" },
    note: { icon: "information-outline", tone: "onSurfaceVariant", label: "Quiet note" },
    kept: { icon: "pin-outline", tone: "onSurfaceVariant", label: "You kept your count" },
};
