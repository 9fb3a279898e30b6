export default {
    Body: require("./AtkinsonHyperlegible-Regular.ttf"),
    BodyBold: require("./AtkinsonHyperlegible-Bold.ttf"),
    Stadium: require("./BarlowCondensed-Bold.ttf"),
    Segments: require("./DSEG7Classic-Bold.ttf"),
};
