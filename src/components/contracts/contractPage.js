// A contract's text as a web page. Every word of it is escaped.
import { outlineOf } from '@gongdao/functions/domain/contracts/outline.js';
import escapeHtml from 'escape-html';
import { gap, hue, lettering } from '../../theme/look.js';

const element = (name) => (text) => `<${name}>${escapeHtml(text)}</${name}>`;

export const contractPage = ({ text, language, fontScale }) => {
    const { title, sections } = outlineOf(text);
    return `<!doctype html>
<html lang="${language === 'zh' ? 'zh-Hans' : 'en'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title')(title)}
<style>
    html { overflow: hidden; -webkit-text-size-adjust: none; }
    body { margin: 0; padding: ${gap.xs}px 0; color: ${hue.text}; background: ${hue.surface}; word-wrap: break-word;
        font: ${lettering.body.fontSize * fontScale}px/1.65 -apple-system, system-ui, sans-serif; }
    h1 { margin: 0; font-size: 1.33em; line-height: 1.4; text-align: center; }
    h2 { margin: ${gap.lg}px 0 0; font-size: 1em; }
    p { margin: ${gap.xs}px 0 0; }
</style>
<body>
${element('h1')(title)}
${sections.map(({ heading, lines }) => element('h2')(heading) + lines.map(element('p')).join('')).join('')}`;
};
