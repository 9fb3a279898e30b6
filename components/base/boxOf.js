import { StyleSheet } from "react-native";

const built = new Map();

/** A shared style for a size that many parts have, so that none of them styles itself inline. */
export function boxOf(width, height) {
    const key = `${width} ${height}`;
    if (!built.has(key)) built.set(key, StyleSheet.create({ box: { width, height } }).box);
    return built.get(key);
}
