// `leading` is the line height as a multiple of the size.
export default {
    title: { fontFamily: "Stadium", size: 28, leading: 1.2 },
    section: { fontFamily: "Stadium", size: 18, leading: 1.2, capitals: true },
    jersey: { fontFamily: "Stadium", size: 28, leading: 1.15 },
    segments: { fontFamily: "Segments", size: 40, leading: 1.15 },
    icon: { fontFamily: "material-community", size: 22, leading: 1 },
    lead: { fontFamily: "BodyBold", size: 21, leading: 1.3 },
    strong: { fontFamily: "BodyBold", size: 16, leading: 1.3 },
    body: { fontFamily: "Body", size: 16, leading: 1.35 },
    small: { fontFamily: "Body", size: 14, leading: 1.3 },
};
