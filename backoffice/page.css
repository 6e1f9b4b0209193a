@font-face {
    font-family: Feather;
    src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}
