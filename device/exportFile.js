import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// Files stay in the cache afterwards: the app that receives one may read it after the sheet closes.
const share = (file, type) => shareAsync(file.uri, { ...type, dialogTitle: file.name });

/** Resolves when the share sheet closes, whether or not the file was sent. */
export async function exportCsv({ stem, text }) {
    const file = new File(Paths.cache, `${stem}.csv`);
    file.create({ overwrite: true });
    await file.write(text);
    await share(file, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/** `margin` is in points, and must match the page's own @page rule, which only Android follows. */
export async function exportPdf({ stem, html, margin }) {
    const { uri } = await printToFileAsync({
        html,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android would otherwise scale the page by the system's text size.
        textZoom: 100,
    });
    const file = new File(Paths.cache, `${stem}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await share(file, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
