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
