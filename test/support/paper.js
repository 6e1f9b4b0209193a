// Reads PDFs and spreadsheets back, with other libraries than those that wrote them.
import readExcelFile from 'read-excel-file/node';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

// Lines wrap anywhere, so text is compared without its spaces, and with the apostrophe that is printed.
export const unspaced = (text) => text.replace(/\s+/g, '').replaceAll('’', "'");

export const readPdf = async (bytes) => {
    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    const { text, totalPages } = await extractText(pdf, { mergePages: true });
    const lastImages = await extractImages(pdf, totalPages);
    const [attachment] = Object.values((await pdf.getAttachments()) ?? {});
    await pdf.loadingTask.destroy();
    return { text: unspaced(text), lastImages, attached: attachment?.content };
};

// By the sheet's name, its rows as objects keyed by their headers.
export const readSpreadsheet = async (bytes) =>
    Object.fromEntries(
        (await readExcelFile(bytes)).map(({ sheet, data: [headers, ...rows] }) => [
            sheet,
            rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
        ]),
    );
