body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: 16px 0;
  background: #dcd9ec;
  color: #1d1a49;
  font: 14px/1.4 Onest-Regular;
}
iframe {
  width: min(390px, 100vw);
  height: clamp(568px, 100vh - 32px, 844px);
  border: 0;
  border-radius: 20px;
  background: white;
}
aside {
  width: 300px;
  max-height: max(568px, 100vh - 32px);
  overflow-y: auto;
  overflow-wrap: anywhere;
}
h2 {
  margin: 18px 0 6px;
  font: 16px Onest-SemiBold;
}
button,
label,
p {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 4px 0;
  padding: 7px 12px;
  border: 0;
  border-radius: 14px;
  background: white;
  color: inherit;
  font: inherit;
  text-align: left;
}
button,
label {
  cursor: pointer;
}
input,
select {
  float: right;
  font: inherit;
}
small {
  display: block;
  color: #67648e;
}
