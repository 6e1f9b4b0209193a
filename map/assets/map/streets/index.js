gongdaoTiles.pack("streets",4,[]);
