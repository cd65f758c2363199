/** The roads that bound a zone, clockwise and end to end. */
export const BOUNDARY_ROADS = {
  'london-ccz': `
primary | A5 | Edgware Road | 51.5132,-0.1603 51.5160,-0.1640 51.5183,-0.1675
primary | A501 | Old Marylebone Road | 51.5183,-0.1675 51.5208,-0.1655
primary | A501 | Marylebone Road | 51.5208,-0.1655 51.5222,-0.1570 51.5232,-0.1505 51.5238,-0.1440
primary | A501 | Euston Road | 51.5238,-0.1440 51.5250,-0.1383 51.5275,-0.1308 51.5303,-0.1228
primary | A501 | Pentonville Road | 51.5303,-0.1228 51.5311,-0.1165 51.5319,-0.1062
primary | A501 | City Road | 51.5319,-0.1062 51.5300,-0.0975 51.5278,-0.0905 51.5256,-0.0876
primary | A5201 | Old Street | 51.5256,-0.0876 51.5263,-0.0838
primary | A1202 | Great Eastern Street | 51.5263,-0.0838 51.5228,-0.0778
primary | A1202 | Commercial Street | 51.5228,-0.0778 51.5203,-0.0747 51.5175,-0.0738 51.5152,-0.0720
primary | A1210 | Mansell Street | 51.5152,-0.0720 51.5132,-0.0735 51.5095,-0.0735
primary bridge | A100 | Tower Bridge | 51.5095,-0.0735 51.5075,-0.0742 51.5055,-0.0754 51.5030,-0.0772
primary | A100 | Tower Bridge Road | 51.5030,-0.0772 51.4982,-0.0797 51.4945,-0.0865
primary | A201 | New Kent Road | 51.4945,-0.0865 51.4944,-0.0935 51.4952,-0.1003
primary | A3 | Newington Butts | 51.4952,-0.1003 51.4915,-0.1030
primary | A3204 | Kennington Lane | 51.4915,-0.1030 51.4888,-0.1110 51.4866,-0.1175 51.4862,-0.1240
primary bridge | A202 | Vauxhall Bridge | 51.4862,-0.1240 51.4888,-0.1295
primary | A202 | Vauxhall Bridge Road | 51.4888,-0.1295 51.4922,-0.1368 51.4965,-0.1425
primary | A302 | Grosvenor Place | 51.4965,-0.1425 51.4982,-0.1470 51.5027,-0.1512
primary | A4202 | Park Lane | 51.5027,-0.1512 51.5062,-0.1522 51.5100,-0.1565 51.5132,-0.1603`,

  'birmingham-caz': `
primary | A4540 | New John Street West | 52.4935,-1.9150 52.4935,-1.9050 52.4922,-1.8955
primary | A4540 | Newtown Middleway | 52.4922,-1.8955 52.4920,-1.8885
primary | A4540 | Dartmouth Middleway | 52.4920,-1.8885 52.4895,-1.8845 52.4862,-1.8820
primary | A4540 | Lawley Middleway | 52.4862,-1.8820 52.4830,-1.8790 52.4795,-1.8760
primary | A4540 | Watery Lane Middleway | 52.4795,-1.8760 52.4755,-1.8750 52.4720,-1.8765
primary | A4540 | Bordesley Middleway | 52.4720,-1.8765 52.4675,-1.8790
primary | A4540 | Highgate Middleway | 52.4675,-1.8790 52.4645,-1.8815 52.4630,-1.8865
primary | A4540 | Belgrave Middleway | 52.4630,-1.8865 52.4648,-1.8930 52.4665,-1.9005
primary | A4540 | Lee Bank Middleway | 52.4665,-1.9005 52.4680,-1.9065 52.4705,-1.9115
primary | A4540 | Islington Row Middleway | 52.4705,-1.9115 52.4730,-1.9180
primary | A4540 | Ladywood Middleway | 52.4730,-1.9180 52.4770,-1.9250 52.4815,-1.9250 52.4850,-1.9200
primary | A4540 | Icknield Street | 52.4850,-1.9200 52.4895,-1.9180 52.4935,-1.9150`,

  'sheffield-caz': `
primary | A61 | Shalesmoor | 53.3895,-1.4785 53.3880,-1.4725 53.3885,-1.4670
primary | A61 | Derek Dooley Way | 53.3885,-1.4670 53.3890,-1.4610 53.3870,-1.4570 53.3845,-1.4565
primary | A61 | Sheaf Street | 53.3845,-1.4565 53.3825,-1.4610 53.3785,-1.4635 53.3745,-1.4650
primary | A61 | St Mary's Road | 53.3745,-1.4650 53.3728,-1.4710 53.3735,-1.4790
primary | A61 | Hanover Way | 53.3735,-1.4790 53.3775,-1.4820 53.3815,-1.4835
primary | A61 | Netherthorpe Road | 53.3815,-1.4835 53.3860,-1.4815 53.3895,-1.4785`,

  'glasgow-lez': `
primary | A804 | Dobbie's Loan | 55.8695,-4.2690 55.8700,-4.2590 55.8680,-4.2480 55.8665,-4.2370
primary | A8 | High Street | 55.8665,-4.2370 55.8618,-4.2380 55.8567,-4.2437
primary | A8 | Saltmarket | 55.8567,-4.2437 55.8528,-4.2468
primary | A814 | Clyde Street | 55.8528,-4.2468 55.8548,-4.2520 55.8562,-4.2575
primary | A814 | Broomielaw | 55.8562,-4.2575 55.8567,-4.2640 55.8568,-4.2690
primary | A804 | Newton Street | 55.8568,-4.2690 55.8615,-4.2702 55.8660,-4.2705 55.8695,-4.2690`,

  'edinburgh-lez': `
primary | A900 | Queen Street | 55.9530,-3.2085 55.9545,-3.2005 55.9558,-3.1930
primary | A900 | York Place | 55.9558,-3.1930 55.9568,-3.1865
primary | A1 | London Road | 55.9568,-3.1865 55.9580,-3.1830 55.9575,-3.1725
secondary | | Abbeyhill | 55.9575,-3.1725 55.9545,-3.1735 55.9510,-3.1740
secondary | | Holyrood Road | 55.9510,-3.1740 55.9493,-3.1825
secondary | | Pleasance | 55.9493,-3.1825 55.9450,-3.1805 55.9405,-3.1765
secondary | | Preston Street | 55.9405,-3.1765 55.9388,-3.1815
primary | A700 | Melville Drive | 55.9388,-3.1815 55.9400,-3.1900 55.9412,-3.1985 55.9435,-3.2040
primary | A700 | Earl Grey Street | 55.9435,-3.2040 55.9458,-3.2058
primary | A8 | Morrison Street | 55.9458,-3.2058 55.9460,-3.2165
secondary | | Palmerston Place | 55.9460,-3.2165 55.9495,-3.2190
secondary | | Great Stuart Street | 55.9495,-3.2190 55.9518,-3.2130 55.9530,-3.2085`,

  'dundee-lez': `
primary | A991 | North Marketgait | 56.4635,-2.9790 56.4648,-2.9740 56.4652,-2.9685
primary | A991 | East Marketgait | 56.4652,-2.9685 56.4642,-2.9650 56.4620,-2.9630
primary | A991 | South Marketgait | 56.4620,-2.9630 56.4595,-2.9670 56.4572,-2.9725
primary | A991 | West Marketgait | 56.4572,-2.9725 56.4598,-2.9775 56.4635,-2.9790`,

  'aberdeen-lez': `
secondary | B986 | Skene Street | 57.1455,-2.1160 57.1475,-2.1100 57.1495,-2.1060
secondary | B986 | Spring Garden | 57.1495,-2.1060 57.1525,-2.1050 57.1535,-2.0995
primary | A96 | West North Street | 57.1535,-2.0995 57.1505,-2.0945 57.1490,-2.0895
primary | A956 | Virginia Street | 57.1490,-2.0895 57.1468,-2.0900 57.1455,-2.0950
primary | A956 | Market Street | 57.1455,-2.0950 57.1410,-2.0920
primary | A956 | North Esplanade West | 57.1410,-2.0920 57.1385,-2.0970
secondary | A93 | Willowbank Road | 57.1385,-2.0970 57.1405,-2.1030 57.1400,-2.1125
secondary | A9013 | Holburn Street | 57.1400,-2.1125 57.1430,-2.1135 57.1455,-2.1160`,
};
