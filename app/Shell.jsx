import LookProvider from "@/components/base/LookProvider";
import DialogProvider from "@/components/dialogs/DialogProvider";
import NoticeProvider from "@/components/dialogs/NoticeProvider";
import { useSettings } from "@/stores/hooks";

import CrashGuard from "./CrashGuard";
import Navigator from "./Navigator";

/** Everything that needs the stores to be open. */
export default function Shell() {
    const scheme = useSettings((state) => state.scheme);
    return (
        <LookProvider scheme={scheme}>
            <CrashGuard>
                <NoticeProvider>
                    <DialogProvider>
                        <Navigator />
                    </DialogProvider>
                </NoticeProvider>
            </CrashGuard>
        </LookProvider>
    );
}
