// react-native-web's announceForAccessibility does nothing.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.dataset.testid = "announcement";
region.style.cssText =
    "position:fixed;top:0;width:1px;height:1px;clip-path:inset(50%);contain:strict";
document.body.append(region);

export function announce(words) {
    region.textContent = words;
}
