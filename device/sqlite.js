import { openDatabaseAsync } from "expo-sqlite";

export const connect = () => openDatabaseAsync("play-counter.db");
