.desk-panels {
  display: grid;
  padding: 14px;
  gap: 8px;
  color: #0f172a;
  font:
    13px/1.35 system-ui,
    sans-serif;
}
.desk-panels h2 {
  margin: 0;
  font-size: 17px;
}
.desk-panel {
  display: grid;
  gap: 7px;
  padding: 10px 12px;
  border: 1px solid #e4e8ee;
  border-radius: 12px;
  background: white;
}
.desk-panel h3 {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  margin: 0;
  font-size: 13px;
}
.desk-panel h3 span {
  color: #475569;
  font-weight: normal;
}
.desk-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.desk-spread {
  justify-content: space-between;
}
.desk-login {
  flex-wrap: nowrap;
  color: #475569;
}
.desk-panel :where(button, select, input[type='number']) {
  min-height: 28px;
  padding: 0 9px;
  border: 1px solid #c9d3e0;
  border-radius: 8px;
  background: white;
  color: #1e3a6e;
  font: inherit;
}
.desk-panel input[type='number'] {
  width: 56px;
}
.desk-panel button {
  border-color: transparent;
  background: #dde7f5;
  font-weight: 600;
  cursor: pointer;
}
.desk-panel button:hover {
  background: #bdcfea;
}
.desk-panel button:disabled {
  background: #eef1f7;
  color: #94a3b8;
  cursor: default;
}
.desk-problem {
  margin: 0;
  padding: 8px 12px;
  border-radius: 12px;
  background: #fee2e2;
  color: #b91c1c;
}
