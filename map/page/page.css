html,
body,
#map {
    height: 100%;
    margin: 0;
}
body .leaflet-container {
    background: #f3f2ef;
    font-family: sans-serif;
}
#map .leaflet-control-attribution {
    font-size: 10px;
    color: var(--secondary);
}
#map .leaflet-control-scale-line {
    border-color: var(--caption);
    color: var(--secondary);
    text-shadow: none;
}
#map .leaflet-bar {
    border: 1px solid var(--line);
    border-radius: 10px;
    overflow: hidden;
}
#map .leaflet-bar a {
    width: 48px;
    height: 48px;
    font: 24px/46px sans-serif;
    border-color: var(--line);
}
#map .leaflet-tooltip {
    padding: 2px 8px;
    border: 0;
    border-radius: 6px;
    font-size: 13px;
    font-weight: 600;
    color: var(--text);
}
#map .leaflet-tooltip::before {
    display: none;
}
#map .leaflet-tooltip span {
    display: block;
    max-width: 180px;
    overflow: hidden;
    text-overflow: ellipsis;
}

.pin::before {
    content: '';
    display: block;
    box-sizing: border-box;
    width: 24px;
    height: 24px;
    border: 8px solid var(--accent);
    border-radius: 50% 50% 0;
    background: var(--surface);
    transform: rotate(45deg);
}

#locator {
    position: absolute;
    top: 8px;
    right: 8px;
    z-index: 500;
    width: 20vw;
    height: 20vw;
    border: 2px solid var(--surface);
    border-radius: 10px;
    box-shadow: 0 0 0 1px var(--line);
    pointer-events: none;
    opacity: 0;
}
#locator.shown {
    opacity: 1;
}
#locator::after {
    content: '';
    position: absolute;
    top: calc(50% - 4px);
    left: calc(50% - 4px);
    z-index: 500;
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--accent);
}
