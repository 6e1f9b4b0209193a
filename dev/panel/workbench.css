body {
    margin: 0;
    background: #e9ebf0;
    color: #101828;
    font:
        14px/1.45 system-ui,
        sans-serif;
}
main {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: 24px;
    padding: 16px;
}
aside {
    width: 280px;
    padding: 20px;
    border-radius: 16px;
    background: #fff;
}
h1 {
    margin: 0 0 4px;
    font-size: 20px;
}
h2 {
    margin: 20px 0 6px;
    padding-top: 16px;
    border-top: 1px solid #e4e7ec;
    color: #475467;
    font-size: 13px;
}
p {
    margin: 0;
    color: #5d6679;
}
a {
    color: #4f46e5;
}
ul {
    margin: 0;
    padding: 0;
}
li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 3px 0;
}
output,
strong {
    font-size: 18px;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
}
button,
select {
    min-width: 0;
    padding: 6px 10px;
    border: 1px solid #c5cad6;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
}
button:enabled {
    color: #4f46e5;
    cursor: pointer;
}
.buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
    margin-top: 6px;
}
.mail {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
}
.stand {
    width: 402px;
}
.controls {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    align-items: center;
    gap: 6px;
    margin-bottom: 10px;
}
.wide {
    grid-column: span 2;
}
iframe {
    width: 390px;
    height: clamp(600px, 100vh - 190px, 844px);
    border: 6px solid #101828;
    border-radius: 24px;
    background: #fff;
}
.tray {
    display: flex;
    gap: 6px;
    width: 0;
    min-width: 100%;
    height: 44px;
    margin: 0 0 6px;
    padding: 0;
    overflow: auto hidden;
    list-style: none;
    scrollbar-width: thin;
}
.tray:empty::before {
    content: 'No notifications';
    margin: auto;
    color: #5d6679;
}
.tray li {
    flex: 1 0 85%;
    min-width: 0;
}
.tray strong {
    font-size: inherit;
}
.tray button {
    width: 100%;
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
    white-space: nowrap;
}
