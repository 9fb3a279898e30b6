import { createElement, useImperativeHandle } from "react";

/** Stands in for a native view. It shows its props to the test, and its ref is `methods()`. */
export const nativeView = (name, methods = () => ({})) =>
    function NativeView({ ref, ...rest }) {
        useImperativeHandle(ref, methods);
        return createElement(name, rest);
    };
