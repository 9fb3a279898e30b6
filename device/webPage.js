import { createElement } from "react";

export const canReadPages = true;

/** react-native-webview's WebView, loaded when a page is first shown. */
export const WebPage = (props) => createElement(require("react-native-webview").WebView, props);
