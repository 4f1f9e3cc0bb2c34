dl {
  padding: 4px 16px 16px;
  border-radius: 18px;
  background: var(--tint);
}
dt {
  margin-top: 12px;
}
dd {
  font-size: 17px;
  font-weight: 700;
  user-select: all;
}
dt:has(+ dd:empty) {
  display: none;
}
svg {
  width: 64px;
  padding: 10px;
  border-radius: 18px;
  background: var(--action);
  fill: none;
  stroke: #fff;
  stroke-width: 12;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.tick {
  stroke: #4ade80;
  stroke-width: 7;
}
