import { useState } from "react";

import { explain } from "@/components/base/explain";
import useOneAtATime from "@/components/base/useOneAtATime";
import { exportCsv, exportPdf } from "@/device/exportFile";
import { reportCsv } from "@/rules/report/csv";
import { fileStem } from "@/rules/report/fileName";
import { reportHtml } from "@/rules/report/html";
import { PAGE_MARGIN } from "@/rules/report/printStyles";

const EXPORTS = {
    CSV: async (report) => exportCsv({ stem: fileStem(report), text: reportCsv(report) }),
    PDF: async (report) =>
        exportPdf({ stem: fileStem(report), html: reportHtml(report), margin: PAGE_MARGIN }),
};

/**
 * `start("CSV")` or `start("PDF")` exports the report. `busy` is the format under way, and
 * `failure` is `{ format, message }` until the next try.
 */
export default function useExport(report) {
    const [{ busy, failure }, setProgress] = useState({});

    // Android refuses a second share sheet.
    const start = useOneAtATime(async (format) => {
        setProgress({ busy: format });
        const outcome = await EXPORTS[format](report).then(
            () => ({}),
            (error) => ({
                failure: { format, message: explain(error, `The ${format} was not exported`) },
            }),
        );
        setProgress(outcome);
    });

    return { start, busy, failure };
}
