// The one way to make a PDF. A block is one of:
//   { chapter }   { heading }   { text }   { note }   { image }   { attachment, name }   { label, value, strong }, a ruled line of a table
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { WORDS } from './words/index.js';

const fontFileOf = (weight) => `@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`;
const [MARGIN, VALUE_WIDTH, IMAGE_BOX, ROOM_FOR_HEADING] = [56, 130, [200, 80], 70];
const [INK, GREY, RULE] = ['#101828', '#5D6679', '#D0D5DD'];
const SIZES = { title: 20, chapter: 15, strong: 13, heading: 12, text: 10.5, note: 8.5 };

// Loaded on first use, so that the functions that print nothing start without them.
let tools;
const loadTools = async () => {
    const [{ default: PdfDocument }, { openSync }] = await Promise.all([import('pdfkit'), import('fontkit')]);
    const open = (weight) => openSync(createRequire(import.meta.url).resolve(fontFileOf(weight)));
    return { PdfDocument, font: open('400Regular'), bold: open('600SemiBold') };
};

// The typeface draws ’ as wide as a Chinese character.
const withNarrowApostrophes = (text) => text.replace(/(?<=[A-Za-z])’/g, "'");

// A rare character in a name would otherwise print as an empty box.
const printable = (text, font) =>
    withNarrowApostrophes(text).replace(/[^\n ]/gu, (char) => {
        const codePoint = char.codePointAt(0);
        if (font.hasGlyphForCodePoint(codePoint)) {
            return char;
        }
        return /[\s\p{Default_Ignorable_Code_Point}]/u.test(char)
            ? ' '
            : `[U+${codePoint.toString(16).toUpperCase()}]`;
    });

const penOn = (pdf, { font, bold }) => {
    pdf.registerFont('plain', font).registerFont('bold', bold);
    const width = pdf.page.width - 2 * MARGIN;
    const styled = (style) =>
        pdf
            .font(['text', 'note'].includes(style) ? 'plain' : 'bold')
            .fontSize(SIZES[style])
            .fillColor(style === 'note' ? GREY : INK);
    let usedCodePoints = false;
    const write = (text, style, { x = MARGIN, y = pdf.y, ...options } = {}) => {
        const printed = printable(text, font);
        usedCodePoints ||= printed.includes('[U+');
        return styled(style).text(printed, x, y, { width, lineGap: 2, ...options });
    };
    const makeRoom = (height) => pdf.y + height > pdf.page.maxY() && pdf.addPage();

    const row = ({ label, value, strong }) => {
        const style = strong ? 'strong' : 'text';
        const labelBox = { width: width - VALUE_WIDTH, lineGap: 2 };
        const height = styled(style).heightOfString(printable(label, font), labelBox) + 14;
        makeRoom(height);
        const y = pdf.y + (strong ? 12 : 4);
        const { y: below } = write(label, style, { y, ...labelBox });
        write(value, style, { x: MARGIN + labelBox.width, y, width: VALUE_WIDTH, align: 'right' });
        pdf.y = below + 2;
        pdf.moveTo(MARGIN, pdf.y)
            .lineTo(MARGIN + width, pdf.y)
            .lineWidth(0.5)
            .stroke(RULE);
    };

    return {
        usedCodePoints: () => usedCodePoints,
        title: ({ title }) => write(title, 'title', { align: 'center' }).moveDown(0.5),
        chapter: ({ chapter }) => {
            makeRoom(2 * ROOM_FOR_HEADING);
            write(chapter, 'chapter', { y: pdf.y + 20 });
        },
        // `keep` is how much of what follows must be on the same page.
        heading: ({ heading, keep = ROOM_FOR_HEADING }) => {
            makeRoom(keep);
            write(heading, 'heading', { y: pdf.y + 10 });
        },
        text: ({ text }) => write(text, 'text'),
        note: ({ note }) => write(note, 'note'),
        label: row,
        image: ({ image }) => {
            makeRoom(IMAGE_BOX[1]);
            const { y } = pdf;
            pdf.image(image, MARGIN, y + 4, { fit: IMAGE_BOX, valign: 'center' });
            pdf.y = y + IMAGE_BOX[1] + 8;
        },
        attachment: ({ attachment, name }) => pdf.file(attachment, { name }),
        // Text below the margin would start a new page.
        footer: ({ footer }) => {
            pdf.page.margins.bottom = 0;
            write(footer, 'note', { y: pdf.page.height - 36, align: 'center' });
        },
    };
};

export const pdfOf = async ({ title, language, blocks }) => {
    const { PdfDocument, ...fonts } = await (tools ??= loadTools());
    const pdf = new PdfDocument({
        size: 'A4',
        margin: MARGIN,
        bufferPages: true,
        lang: language,
        info: { Title: title },
    });
    const pen = penOn(pdf, fonts);
    [{ title }, ...blocks].filter(Boolean).forEach((block) => pen[Object.keys(block)[0]](block));
    if (pen.usedCodePoints()) {
        pen.note({ note: `\n${WORDS[language].codePoints}` });
    }
    const { count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page += 1) {
        pdf.switchToPage(page);
        pen.footer({ footer: `${title} · ${page + 1} / ${count}` });
    }
    pdf.end();
    return { type: 'pdf', body: await buffer(pdf) };
};
