import { openDatabaseAsync } from "expo-sqlite";

// Android otherwise shares one native connection, and kills it when an earlier user is collected.
export const connect = () => openDatabaseAsync("play-counter.db", { useNewConnection: true });
