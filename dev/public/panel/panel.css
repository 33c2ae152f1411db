* {
    box-sizing: border-box;
}
body {
    display: grid;
    grid-template-columns: 290px minmax(0, 1fr) 330px;
    height: 100vh;
    margin: 0;
    background: #1b1b26;
    color: #f3f2ff;
    color-scheme: dark;
    font:
        15px HindVadodara-Regular,
        sans-serif;
}
aside {
    padding: 20px;
    overflow-y: auto;
    background: #13131c;
}
main {
    position: relative;
    overflow: hidden;
}
iframe,
#loading {
    position: absolute;
    top: 50%;
    left: 50%;
    translate: -50% -50%;
    text-align: center;
}
iframe {
    box-sizing: content-box;
    border: 6px solid #000;
    border-radius: 44px;
    background: #06071f;
}
h1 {
    margin: 0 0 10px;
    font: 22px HindVadodara-SemiBold;
}
h2 {
    flex: 1;
    margin: 20px 0 8px;
    color: #a9add0;
    font: 14px BarlowSemiCondensed-Bold;
    letter-spacing: 1.3px;
    text-transform: uppercase;
}
.row h2 {
    margin: 0;
}
p,
figcaption {
    margin: 8px 0;
    color: #a9add0;
    font-size: 13px;
}
output {
    color: #8cf0ff;
}
button,
select,
#utterance {
    min-width: 0;
    padding: 7px 12px;
    border: 1px solid #2a2e60;
    border-radius: 8px;
    background: #171a42;
    color: inherit;
    font: inherit;
}
select,
#utterance {
    width: 100%;
}
button {
    flex: none;
    cursor: pointer;
}
button.primary {
    background: #8e93ff;
    color: #0b0c30;
}
label {
    display: flex;
    gap: 8px;
    padding: 2px 0;
}
.row {
    display: flex;
    align-items: center;
    gap: 8px;
}
.grid {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    font-size: 13px;
}
.grid button {
    padding-inline: 4px;
}
figure {
    margin: 16px 0;
}
canvas {
    display: block;
    max-width: 100%;
}
