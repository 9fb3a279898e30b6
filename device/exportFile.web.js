// A download and a print preview outlive their calls, so each is kept until the next one.
let downloadUrl;
let printFrame;

export async function exportCsv({ stem, text }) {
    URL.revokeObjectURL(downloadUrl);
    downloadUrl = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
    Object.assign(document.createElement("a"), {
        href: downloadUrl,
        download: `${stem}.csv`,
    }).click();
}

/** Prints the report from a frame of its own, since expo-print would print the app's screen. */
export async function exportPdf({ stem, html }) {
    printFrame?.remove();
    printFrame = Object.assign(document.createElement("iframe"), {
        title: "Printed report",
        sandbox: "allow-modals allow-same-origin",
        srcdoc: html,
    });
    printFrame.style.cssText = "position:fixed;visibility:hidden";
    await new Promise((resolve) => {
        printFrame.onload = resolve;
        document.body.append(printFrame);
    });

    // "Save as PDF" names the file after the outer page.
    const { title } = document;
    document.title = stem;
    printFrame.contentWindow.print();
    document.title = title;
}
