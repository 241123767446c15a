html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: #04040c;
}

video {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
}
